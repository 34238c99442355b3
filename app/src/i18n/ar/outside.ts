export const outside = {
  mail: {
    subject: 'رمز دخولك إلى «زيارات مكررة»',
    text: 'رمز دخولك هو {{code}}.\n\nيصلح مرة واحدة، لمدة {{minutes}} دقائق.\nإن لم تطلبه، فتجاهل هذه الرسالة.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'يفتح Face ID التطبيق بدل رمز القفل.',
    NSLocalNetworkUsageDescription: 'تُزامَن زياراتك المكررة مع خادم فريقك الموجود على هذه الشبكة.',
    NSLocationWhenInUseUsageDescription: 'يُقرأ موقعك حين تطلب فقط، لتحديد مكان أو لعرض أقرب الزيارات المكررة أولًا.',
    NSPhotoLibraryUsageDescription: 'لا يستعمل هذا التطبيق صورك أبدًا.',
  },
} as const;
