export const outside = {
  mail: {
    subject: 'Seu código para entrar no app Revisitas',
    text: 'Seu código para entrar é {{code}}.\n\nEle vale uma vez, por {{minutes}} minutos.\nSe você não pediu, pode ignorar este e-mail.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'O Face ID abre o app no lugar do seu PIN.',
    NSLocalNetworkUsageDescription: 'Suas revisitas sincronizam com o servidor do seu grupo, que está nesta rede.',
    NSLocationWhenInUseUsageDescription:
      'Sua localização só é lida quando você pede, para pôr um marcador ou mostrar primeiro as revisitas mais próximas.',
    NSPhotoLibraryUsageDescription: 'Este app nunca usa suas fotos.',
  },
} as const;
