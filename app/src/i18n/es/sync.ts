export const sync = {
  synced: 'Al día',
  syncing: 'Enviando',
  receiving: 'Cargando {{done}} de {{total}}',
  offline: 'Sin señal',
  failed: 'Sin enviar',
  pending: 'pendiente',
  pendingCount_one: '{{count}} pendiente',
  pendingCount_other: '{{count}} pendientes',
  notSavedCount_one: '{{count}} sin guardar',
  notSavedCount_other: '{{count}} sin guardar',
  retrying: 'Falló el envío; reintentando',
  storageFull: {
    banner: 'Este teléfono está lleno. Libere espacio.',
    state: 'Este teléfono está lleno y no puede sincronizar. Libere espacio. No se ha perdido nada de lo que guardó.',
  },
  behind: {
    app: {
      header: 'Actualice la app',
      banner: 'Hay que actualizar la app para poder sincronizar.',
      state:
        'Esta app es más antigua que el servidor. Actualícela. Mientras tanto, sus cambios están a salvo en este teléfono.',
    },
    server: {
      header: 'Servidor antiguo',
      banner: 'Hay que actualizar el servidor para poder sincronizar.',
      state:
        'El servidor es más antiguo que esta app. Pida a su encargado que lo actualice. Mientras tanto, sus cambios están a salvo en este teléfono.',
    },
  },
  title: 'Sincronizar',
  now: 'Sincronizar ahora',
  state: {
    synced: 'Todo lo de este teléfono está guardado en el servidor.',
    syncing: 'Sincronizando con el servidor.',
    offline: 'No hay conexión. Sus cambios están a salvo en este teléfono, y se enviarán cuando la haya.',
    failed: 'El servidor no respondió. Sus cambios están a salvo en este teléfono, y la app sigue intentándolo.',
    incomplete: 'Algunas cosas no están en el servidor. Mire abajo.',
  },
  lastWorked: 'Última sincronización',
  never: 'Nunca',
  waiting: 'Cambios pendientes',
  otherTab: {
    title: 'La app ya está abierta en otra pestaña',
    message: 'Siga allí, o cierre esa pestaña y la app se abrirá aquí.',
  },
  change: {
    returnVisit: {create: 'Nueva revisita', update: 'Cambio en una revisita', delete: 'Revisita eliminada'},
    visit: {create: 'Visita anotada', update: 'Visita modificada', delete: 'Visita eliminada'},
    interventionNote: {create: 'Nota añadida', update: 'Nota cambiada', delete: 'Nota eliminada'},
    user: 'Cambio en sus datos',
    availabilitySlot: 'Cambio en sus horarios libres',
    alert: 'Aviso leído',
  },
} as const;
