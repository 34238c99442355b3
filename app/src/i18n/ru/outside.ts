export const outside = {
  mail: {
    subject: 'Код для входа в «Посещения»',
    text: 'Ваш код для входа: {{code}}.\n\nОн одноразовый и действует {{minutes}} минут.\nЕсли вы его не запрашивали, не обращайте внимания на это письмо.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'Face ID открывает приложение вместо ПИН-кода.',
    NSLocalNetworkUsageDescription: 'Посещения передаются на сервер вашей группы в этой сети.',
    NSLocationWhenInUseUsageDescription:
      'Геопозиция нужна только по вашей просьбе: поставить метку или показать ближайшие посещения.',
    NSPhotoLibraryUsageDescription: 'Приложение не использует ваши фото.',
  },
} as const;
