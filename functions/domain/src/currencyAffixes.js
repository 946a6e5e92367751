// Each pattern matches the ISO codes that a symbol or word can name.

const CURRENCIES_BY_SYMBOL = {
  '€': /EUR/,
  '£': /GBP|EGP|FKP|GIP|SHP|SYP|LBP|SSP/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
  $: /^(?!EUR|GBP|JPY|CNY|INR)/,
};

const CURRENCIES_BY_NAME = [
  [/^(usd?\$|u\$[sd]?)$/, /USD/],
  [/^(r\$|reais)$/, /BRL/],
  [/^euros?$/, /EUR/],
  [/^pesos?$/, /ARS|CLP|COP|CUP|DOP|MXN|PHP|UYU/],
  [/^dollars?$/, /D$/],
  [/^(yen|円)$/, /JPY/],
];

// Abbreviations that people use only for their own currency.
const LOCAL_ABBREVIATION =
  /^(kr|zł|kč|ft|lei|rs|rp|rm|r|s?fr|tl|ksh|s\/|q|bs|gs|đ|元|원|руб|р|грн|лв|บาท|د[.]?[اكبتإمجع]|ر[.]?[سقع])$/;

/** Returns true if `affix`, the lower-case text before or after a number, is empty or can name `currency`. */
export function isCurrencyAffix(affix, currency) {
  const text = affix.replace(currency.toLowerCase(), '').trim().replace(/\.$/, '');
  const [, namedCurrencies] = CURRENCIES_BY_NAME.find(([name]) => name.test(text)) ?? [];
  if (namedCurrencies) {
    return namedCurrencies.test(currency);
  }
  const [, symbol] = text.match(/^[a-z]{0,3}(\p{Sc})[a-z]?$/u) ?? [];
  if (symbol) {
    return CURRENCIES_BY_SYMBOL[symbol]?.test(currency) ?? true;
  }
  return text === '' || LOCAL_ABBREVIATION.test(text);
}
