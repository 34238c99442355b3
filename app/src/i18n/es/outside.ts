export const outside = {
  mail: {
    subject: 'Su código para entrar en Revisitas',
    text: 'Su código para entrar es {{code}}.\n\nSirve una sola vez, durante {{minutes}} minutos.\nSi no lo pidió, puede ignorar este correo.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'Face ID abre la app en lugar de su PIN.',
    NSLocalNetworkUsageDescription: 'Sus revisitas se sincronizan con el servidor de su grupo, que está en esta red.',
    NSLocationWhenInUseUsageDescription:
      'Su ubicación solo se lee cuando usted lo pide, para poner un marcador o mostrar primero las revisitas más cercanas.',
    NSPhotoLibraryUsageDescription: 'Esta app nunca usa sus fotos.',
  },
} as const;
