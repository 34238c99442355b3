export const notSaved = {
  title: 'لم يُحفظ',
  hint: 'لم يقبل الخادم ما يلي. يبقى نصك هنا حتى تتجاهله.',
  label: '{{label}}: ',
  line: '{{label}}: {{value}}',
  copy: 'نسخ هذا النص',
  asNew: 'حفظ كزيارة مكررة جديدة',
  asNewTitle: 'إضافة {{alias}} مجددًا؟',
  asNewMessage: 'يصير ما كتبته هنا زيارة مكررة جديدة. يمكنك إضافة العنوان لاحقًا.',
  noAddress: 'لا عنوان بعد',
  dismiss: 'تجاهل',
  dismissTitle: 'تجاهل هذا التغيير؟',
  dismissMessage: 'يضيع ما كتبته فيه نهائيًا.',
} as const;
