export const install = {
  description: 'Suas revisitas, particulares e à mão sem conexão.',
  notNow: 'Agora não',
  row: 'Instalar neste celular',
  homeScreen: {
    title: 'Primeiro, adicione à Tela de Início',
    why: 'O Safari pode apagar suas revisitas depois de uma semana. A Tela de Início as mantém.',
    share: '1. Toque em Compartilhar. Pode estar no botão ⋯.',
    add: '2. Escolha “Adicionar à Tela de Início”.',
    open: '3. Abra Revisitas por lá.',
    joinCode: '4. Anote este código do grupo, pois você vai precisar dele lá: {{code}}',
  },
  browser: {
    tooOld: 'O app Revisitas não funciona neste navegador. Atualize o navegador ou o celular e tente de novo.',
    insecure:
      'O app Revisitas precisa de um endereço seguro, que comece com https://. Fale com quem cuida do servidor.',
    noScript: 'O app Revisitas precisa de JavaScript. Ative nas configurações do navegador e recarregue a página.',
  },
} as const;
