/** ISO 4217 codes in use, and the larger ones that the euro replaced. */
const CODES = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN
  BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP
  GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF
  KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR
  MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG
  SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS
  VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG ATS BEF DEM ESP FIM FRF GRD HRK ITL NLG PTE`;

const LOCAL_NAMES = `円 元 원 yen euro euros dollar dollars US RMB kr Rs Rp RM R Fr Ft TL zł Kč lei đ
  руб р грн лв บาท درهم ريال`;

const WORDS = new Set(`${CODES} ${LOCAL_NAMES}`.toLowerCase().split(/\s+/));

/** A currency sign, with the country that some carry. The cent sign would change the value. */
const SIGN = /^(?:US|CA|AU|NZ|HK|SG|NT|MX|JP|CN|[ACRS])?[$£¥฿₠-⃀](?:US|CA)?$/;

/**
 * Whether a word beside a number only names its currency. Words are listed because an unknown one
 * may change the value, as `k`, `万` and `DR` do.
 */
export function isCurrencyWord(word: string): boolean {
  return SIGN.test(word) || WORDS.has(word.replace(/[.$]$/, '').toLowerCase());
}
