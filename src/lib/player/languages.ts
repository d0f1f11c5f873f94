// Hermes has no Intl.DisplayNames. The codes are those of ISO 639-1 and 639-2.
const CODES_BY_LANGUAGE = {
  Arabic: 'ar ara',
  Bulgarian: 'bg bul',
  Catalan: 'ca cat',
  Chinese: 'zh zho chi chs cht',
  Croatian: 'hr hrv',
  Czech: 'cs ces cze',
  Danish: 'da dan',
  Dutch: 'nl nld dut',
  English: 'en eng',
  Estonian: 'et est',
  Finnish: 'fi fin',
  French: 'fr fra fre',
  German: 'de deu ger',
  Greek: 'el ell gre',
  Hebrew: 'he iw heb',
  Hindi: 'hi hin',
  Hungarian: 'hu hun',
  Icelandic: 'is isl ice',
  Indonesian: 'id ind',
  Italian: 'it ita',
  Japanese: 'ja jpn',
  Korean: 'ko kor',
  Latvian: 'lv lav',
  Lithuanian: 'lt lit',
  Malay: 'ms msa may',
  Norwegian: 'no nb nn nor nob',
  Persian: 'fa fas per',
  Polish: 'pl pol',
  Portuguese: 'pt por',
  Romanian: 'ro ron rum',
  Russian: 'ru rus',
  Serbian: 'sr srp',
  Slovak: 'sk slk slo',
  Slovenian: 'sl slv',
  Spanish: 'es spa',
  Swedish: 'sv swe',
  Thai: 'th tha',
  Turkish: 'tr tur',
  Ukrainian: 'uk ukr',
  Vietnamese: 'vi vie',
}

const LANGUAGES = new Map(
  Object.entries(CODES_BY_LANGUAGE).flatMap(([language, codes]) =>
    [language.toLowerCase(), ...codes.split(' ')].map((code) => [code, language]),
  ),
)

/** 'German' for 'de', 'de-AT', 'ger' and 'german'. */
export function languageOf(tag: string): string | null {
  const [code] = tag.toLowerCase().split(/[-_]/)
  return LANGUAGES.get(code) ?? null
}
