export const room = {
  backupsFailing: 'O backup diário do servidor está falhando. Avise quem cuida do servidor.',
  disk: {
    banner: 'O servidor está cheio. Suas alterações esperam neste celular.',
    state:
      'O disco do servidor está cheio. Peça a quem cuida dele para liberar espaço. Até lá, suas alterações ficam seguras neste celular.',
  },
  account: {
    banner: 'Sua conta está cheia. Suas alterações esperam neste celular.',
    state:
      'Sua conta está cheia. Exclua algumas revisitas antigas. Até lá, suas alterações ficam seguras neste celular.',
  },
} as const;
