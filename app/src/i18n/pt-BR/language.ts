export const language = {
  title: 'Idioma do app',
  system: 'Automática',
  unchecked: 'Fora o inglês, são traduções automáticas que nenhum falante nativo revisou.',
  restart: 'Feche o app e abra de novo para inverter o sentido da tela.',
  unavailable: 'Esse idioma ainda não está neste celular. Tente quando tiver conexão.',
} as const;
