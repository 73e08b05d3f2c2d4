const SHIFT = '{{date, day}}, {{start}}–{{end}}';
const DATES = '{{date, day}} – {{to, day}}';

export default {
  shiftAdded: { title: 'Yeni vardiya', body: SHIFT },
  shiftChanged: { title: 'Vardiya değişti', body: `Yeni hali: ${SHIFT}` },
  shiftRemoved: { title: 'Vardiya silindi', body: SHIFT },
  shiftsAdded: { title: '{{total}} yeni vardiya', body: DATES },
  shiftsRemoved: { title: '{{total}} vardiya silindi', body: DATES },
  reminder: { title: 'Vardiyanızın başlangıcı: {{start}}', body: SHIFT },
  announcement: { title: 'Duyuru', body: '{{title}}' },
  leaveRequested: { title: '{{name}} izin istiyor', body: 'Başlangıç: {{date, day}}' },
  leaveApproved: { title: 'İzin onaylandı', body: '{{date, day}} günü başlayan izniniz' },
  leaveRejected: { title: 'İzin reddedildi', body: '{{date, day}} için talebiniz' },
  leaveWithdrawn: { title: 'İzin geri alındı', body: '{{date, day}} günü başlayan izniniz' },
  ticketRaised: { title: '{{name}} destek istedi', body: '{{subject}}' },
  ticketReply: { title: '{{name}} yanıtladı', body: '{{subject}}' },
  ticketClosed: { title: 'Destek talebi kapatıldı', body: '{{subject}}' },
  timeChanged: { title: 'Çalışma kaydınız değişti', body: '{{date, day}}, değiştiren: {{name}}' },
  correctionRequested: { title: '{{name}} düzeltme istiyor', body: '{{date, day}}' },
  correctionApproved: { title: 'Düzeltme onaylandı', body: '{{date, day}}' },
  correctionRejected: { title: 'Düzeltme reddedildi', body: '{{date, day}}' },
  payAdjusted: { title: 'Ücretinizde düzeltme yapıldı', body: '{{month, month}}' },
  ownChange: {
    title: '{{name}} kendi çalışma kaydını ya da ücretini değiştirdi',
    body: 'Ayrıntılar denetim kaydında.',
  },
  autoClosed: {
    title: 'Çıkış yapmadınız',
    body: '{{date, day}} kaydınız otomatik kapatıldı. Yanlışsa düzeltme isteyin.',
  },
  absent: {
    title: 'Devamsız sayıldınız',
    body: '{{date, day}} vardiyanız için giriş yok. Çalıştıysanız düzeltme isteyin.',
  },
};
