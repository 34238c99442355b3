// Written by `npm run generate` from app/src/i18n.
// prettier-ignore
export const MAIL_WORDS: Record<string, {subject: string; text: string}> = {
  "en": {"subject":"Your sign-in code for Return Visits","text":"Your sign-in code is {{code}}.\n\nIt works once, for {{minutes}} minutes.\nIf you did not ask for it, you can ignore this email.\n"},
  "es": {"subject":"Su código para entrar en Revisitas","text":"Su código para entrar es {{code}}.\n\nSirve una sola vez, durante {{minutes}} minutos.\nSi no lo pidió, puede ignorar este correo.\n"},
  "pt-BR": {"subject":"Seu código para entrar no app Revisitas","text":"Seu código para entrar é {{code}}.\n\nEle vale uma vez, por {{minutes}} minutos.\nSe você não pediu, pode ignorar este e-mail.\n"},
  "fr": {"subject":"Votre code de connexion à « Mes visites »","text":"Votre code de connexion est {{code}}.\n\nIl sert une seule fois, pendant {{minutes}} minutes.\nSi vous ne l’avez pas demandé, ignorez cet e-mail.\n"},
  "de": {"subject":"Dein Anmeldecode für „Rückbesuche“","text":"Dein Anmeldecode ist {{code}}.\n\nEr gilt einmal, für {{minutes}} Minuten.\nWenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n"},
  "ru": {"subject":"Код для входа в «Посещения»","text":"Ваш код для входа: {{code}}.\n\nОн одноразовый и действует {{minutes}} минут.\nЕсли вы его не запрашивали, не обращайте внимания на это письмо.\n"},
  "zh-Hans": {"subject":"“续访”登录验证码","text":"你的登录验证码是 {{code}}。\n\n只能用一次，{{minutes}}分钟内有效。\n如果不是你申请的，请忽略这封邮件。\n"},
  "ar": {"subject":"رمز دخولك إلى «زيارات مكررة»","text":"رمز دخولك هو {{code}}.\n\nيصلح مرة واحدة، لمدة {{minutes}} دقائق.\nإن لم تطلبه، فتجاهل هذه الرسالة.\n"},
};
