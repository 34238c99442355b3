export const room = {
  backupsFailing: 'La copia diaria del servidor está fallando. Avise al encargado del servidor.',
  disk: {
    banner: 'El servidor está lleno. Sus cambios esperan en este teléfono.',
    state:
      'El disco del servidor está lleno. Pida a su encargado que libere espacio. Mientras tanto, sus cambios están a salvo en este teléfono.',
  },
  account: {
    banner: 'Su cuenta está llena. Sus cambios esperan en este teléfono.',
    state:
      'Su cuenta está llena. Elimine algunas revisitas antiguas. Mientras tanto, sus cambios están a salvo en este teléfono.',
  },
} as const;
