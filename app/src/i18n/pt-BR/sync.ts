export const sync = {
  synced: 'Em dia',
  syncing: 'Enviando',
  receiving: 'Carregando {{done}} de {{total}}',
  offline: 'Sem sinal',
  failed: 'Sem enviar',
  pending: 'pendente',
  pendingCount_one: '{{count}} pendente',
  pendingCount_other: '{{count}} pendentes',
  notSavedCount_one: '{{count}} não salvo',
  notSavedCount_other: '{{count}} não salvos',
  retrying: 'O envio falhou; tentando de novo',
  storageFull: {
    banner: 'Este celular está cheio. Libere espaço.',
    state: 'Este celular está cheio e não consegue sincronizar. Libere espaço. Nada do que você salvou foi perdido.',
  },
  behind: {
    app: {
      header: 'Atualize o app',
      banner: 'É preciso atualizar o app para sincronizar.',
      state:
        'Este app é mais antigo que o servidor. Atualize o app. Até lá, suas alterações ficam seguras neste celular.',
    },
    server: {
      header: 'Servidor antigo',
      banner: 'É preciso atualizar o servidor para sincronizar.',
      state:
        'O servidor é mais antigo que este app. Peça a quem cuida dele para atualizá-lo. Até lá, suas alterações ficam seguras neste celular.',
    },
  },
  title: 'Sincronização',
  now: 'Sincronizar agora',
  state: {
    synced: 'Tudo neste celular está salvo no servidor.',
    syncing: 'Sincronizando com o servidor.',
    offline: 'Você está sem conexão. Suas alterações estão seguras neste celular e serão enviadas quando ela voltar.',
    failed: 'O servidor não respondeu. Suas alterações estão seguras neste celular, e o app continua tentando.',
    incomplete: 'Algumas coisas não estão no servidor. Veja abaixo.',
  },
  lastWorked: 'Última sincronização',
  never: 'Nunca',
  waiting: 'Alterações pendentes',
  otherTab: {
    title: 'O app já está aberto em outra aba',
    message: 'Continue lá, ou feche aquela aba e o app abre aqui.',
  },
  change: {
    returnVisit: {create: 'Nova revisita', update: 'Alteração em uma revisita', delete: 'Revisita excluída'},
    visit: {create: 'Visita anotada', update: 'Visita alterada', delete: 'Visita excluída'},
    interventionNote: {create: 'Nota adicionada', update: 'Nota alterada', delete: 'Nota excluída'},
    user: 'Alteração nos seus dados',
    availabilitySlot: 'Alteração nos horários livres',
    alert: 'Aviso lido',
  },
} as const;
