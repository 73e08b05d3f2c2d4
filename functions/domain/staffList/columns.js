import { minBy } from 'es-toolkit';
import { foldText } from '../text.js';

// Each field's headings, best first, in English and Turkish and as other products write them.
const HEADINGS = {
  name: 'full name|name|employee name|staff name|name surname|employee|member|ad soyad|adı soyadı|ad soyadı|ad ve soyad|isim soyisim|isim|personel|çalışan',
  first_name: 'first name|given name|forename|first|ad|adı',
  middle_name: 'middle name|ikinci ad|göbek adı',
  last_name: 'last name|surname|family name|last|soyad|soyadı|soyisim',
  email: 'email|email address|work email|mail|e-posta|e-posta adresi|iş e-postası',
  other_email: 'other email|personal email|diğer e-posta|kişisel e-posta',
  role: 'role|access|rol|rolü|yetki',
  branch:
    'branch|branch name|location|work location|workplace|site|şube|şubesi|şube adı|işyeri|lokasyon|konum',
  hourly_rate:
    'hourly rate|hourly pay|hourly wage|rate per hour|salary hour|saatlik ücret|saat ücreti|saatlik ücreti',
  base_salary:
    'base salary|monthly base salary|monthly salary|basic salary|salary|aylık taban maaş|aylık maaş|taban maaş|temel maaş|brüt maaş|aylık ücret|maaş',
  joined:
    'joined|joining date|joined date|date joined|join date|date joining|date of joining|start date|hire date|işe giriş tarihi|işe giriş|giriş tarihi|işe başlama tarihi|işe başlama|başlama tarihi|başlangıç tarihi',
  leave_left:
    'leave days left|leave left|leave balance|remaining leave|kalan izin|kalan izin günü|izin bakiyesi',
  weekdays:
    'usual week|usual weekdays|working days|work days|weekdays|olağan hafta|çalışma günleri',
  day_hours:
    'usual day|usual day hours|hours a day|hours per day|daily hours|olağan gün|günlük saat|günlük çalışma saati',
};

export const LIST_FIELDS = Object.keys(HEADINGS);

/** "Hourly Rate (€)" and "hourly_rate" are the same heading. */
export const bareWord = (cell) =>
  foldText(String(cell).slice(0, 200)).replace(/\(.*\)|\[.*\]|[^a-z\d]/g, '');

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.split('|').map((heading, rank) => [bareWord(heading), { field, rank }]),
  ),
);

/** The field that each cell of a header names, or null. A field goes to its best heading. */
export function matchColumns(cells) {
  const meanings = cells.map((cell, index) => ({ index, ...MEANINGS.get(bareWord(cell)) }));
  const bestFor = (field) =>
    minBy(
      meanings.filter((one) => one.field === field),
      ({ rank }) => rank,
    );
  return meanings.map(({ field, index }) =>
    field && bestFor(field).index === index ? field : null,
  );
}
