export default {
  signUp: {
    subject: 'Tallydoor için e-posta adresinizi doğrulayın',
    text: `Adresinizi doğrulamak için bu kodu Tallydoor’a girin:

{{code}}

Kod 15 dakika içinde, bir kez kullanılabilir. Kaydolan siz değilseniz bu e-postayı yok sayabilirsiniz.`,
  },
  reset: {
    subject: 'Yeni Tallydoor şifreniz için kod',
    text: `Yeni bir şifre belirlemek için bu kodu Tallydoor’a girin:

{{code}}

Kod 15 dakika içinde, bir kez kullanılabilir. İsteyen siz değilseniz şifreniz değişmez.`,
  },
  noAccount: {
    subject: 'Bu adresin Tallydoor hesabı yok',
    text: `Bu adres için yeni bir Tallydoor şifresi istendi, ancak adresin bir hesabı yok.

İsteyen sizseniz yöneticinizin davet ettiği adresi deneyin. Değilseniz bu e-postayı yok sayabilirsiniz.`,
  },
  invitation: {
    subject: '{{company}} sizi Tallydoor’a davet ediyor',
    text: `Merhaba {{name}},

{{manager}} sizi Tallydoor’da {{company}} ekibine davet etti. Buradan işe giriş yapar, vardiyalarınızı görür ve izin istersiniz.

Tallydoor’u açın, "Daveti kabul et"i seçin ve bu adresle birlikte şu kodu girin:

{{code}}

Kod 7 gün içinde, bir kez kullanılabilir. Şifrenizi belirlediği için kimseyle paylaşmayın.

{{link}}`,
  },
};
