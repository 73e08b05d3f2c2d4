export default {
  importedBalance: 'Personel aktarımı',
  noColumn: {
    name: 'Ad sütunu tanınamadı. Başlığını “Ad soyad” yapın ya da elle eşleyin.',
    email: 'E-posta sütunu tanınamadı. Başlığını “E-posta” yapın ya da elle eşleyin.',
  },
  missing: { name: 'Ad eksik.', email: 'E-posta adresi eksik.' },
  unreadable: {
    name: '“{{value}}” adı 100 karakterden uzun ya da gösterilemeyen bir karakter içeriyor.',
    email: '“{{value}}” bir e-posta adresi değil.',
    role: '“{{value}}” rolü ne personel ne de yönetici.',
    branch: '“{{value}}” şubesi 100 karakterden uzun ya da gösterilemeyen bir karakter içeriyor.',
    hourly_rate: 'Saatlik ücret “{{value}}” en çok iki ondalıklı, eksi olmayan bir tutar değil.',
    base_salary: 'Maaş “{{value}}” en çok iki ondalıklı, eksi olmayan bir tutar değil.',
    joined: 'İşe giriş tarihi “{{value}}” bir tarih değil. 16.03.2026 biçiminde yazın.',
    leave_left: 'Kalan izin “{{value}}” en çok iki ondalıklı bir gün sayısı değil.',
    weekdays: 'Olağan hafta “{{value}}”, Pzt-Cum gibi bir gün listesi değil.',
    day_hours: 'Olağan gün “{{value}}” en çok 24 olan bir saat sayısı değil.',
  },
  unclearAmount:
    '“{{value}}” içindeki işaret ondalık da binlik de olabilir ve dosyadan hangisi olduğu anlaşılmıyor. Binlik ayırıcı olmadan yazın.',
  unclearDate:
    '“{{value}}” tarihinde gün de ay da önce yazılmış olabilir ve sütundan hangisi olduğu anlaşılmıyor. 16.03.2026 biçiminde yazın.',
  extraCells: 'Bu satırda başlıktan fazla hücre var. Ayırıcıyı içeren değerleri tırnak içine alın.',
  repeated: 'Bu e-posta adresi {{first}}. satırda da var.',
};
