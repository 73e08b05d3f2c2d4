export default {
  annual: 'Yıllık izin',
  sick: 'Hastalık (raporlu)',
  marriage: 'Evlilik',
  unpaid: 'Ücretsiz izin',
  other: 'Diğer',
};
