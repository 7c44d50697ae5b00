import {
  COUNTRY_CODES,
  findHotlineOpeningPeriod,
  getDialString,
  getRegion,
  isCountryCode,
  listHotlines,
  type CountryCode,
  type Hotline,
  type Language,
  type Region,
} from '@wellness/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';
import Joi from 'joi';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { registerPageRoute } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';

const DEFAULT_COUNTRY_CODE_BY_REGION: Record<Region, CountryCode> = { in: 'IN', eu: 'GB', us: 'US' };

/** The first country of region in Accept-Language. Many browsers outside the US send en-US. */
function getDefaultCountryCode(request: FastifyRequest, region: Region): CountryCode {
  const countryCodes = request.headers['accept-language']?.match(/[A-Z]{2}/g)?.filter(isCountryCode);
  return countryCodes?.find((code) => getRegion(code) === region) ?? DEFAULT_COUNTRY_CODE_BY_REGION[region];
}

/** Uses no-break spaces, and a word joiner after each hyphen. */
function preventLineBreaks(phoneNumber: string): string {
  return phoneNumber.replaceAll(' ', '\u00A0').replaceAll('-', '-\u2060');
}

function formatActionLabel({ channel, phoneNumber, smsKeyword }: Hotline, t: TFunction): string {
  if (phoneNumber === null) return t('actions.chat');
  if (channel === 'chat') return t('actions.whatsApp');
  const number = preventLineBreaks(phoneNumber);
  return t(`actions.${smsKeyword ? 'textWithKeyword' : channel}`, { number, keyword: smsKeyword });
}

/** Null unless now is within one of the line's opening periods. */
function formatClosingTime(
  { openingHours, timeZone }: Hotline,
  t: TFunction,
  language: Language,
  now: Date,
): string | null {
  const period = findHotlineOpeningPeriod(openingHours, timeZone, now);
  if (period === undefined) return null;
  const timeFormat = new Intl.DateTimeFormat(language, {
    timeStyle: 'short',
    timeZone: 'UTC',
    numberingSystem: 'latn',
  });
  const zoneFormat = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'shortGeneric' });
  return t('openUntil', {
    time: timeFormat.format(new Date(`1970-01-01T${period.to}Z`)),
    timeZone: zoneFormat.formatToParts(now).find(({ type }) => type === 'timeZoneName')?.value,
  });
}

function describeHotline(hotline: Hotline, t: TFunction, language: Language, now: Date): Record<string, string> {
  const { name, topics, channel, phoneNumber, chatUrl, minAge, maxAge, languageCount, languages = [] } = hotline;
  const languageNames = new Intl.DisplayNames(language, { type: 'language' });
  const details = [
    hotline.isFree && t('free'),
    hotline.openingHours === 'always' && t('alwaysOpen'),
    formatClosingTime(hotline, t, language, now),
    minAge && t('minAge', { age: minAge }),
    maxAge && t('maxAge', { age: maxAge }),
    languageCount && t('languageCount', { languageCount }),
    ...languages.map((code) => languageNames.of(code)),
  ];
  return {
    name: name ?? t(topics.includes('youth') ? 'names.youth' : 'names.crisis'),
    phoneNumber: phoneNumber ?? '',
    details: details.filter(Boolean).join(' · '),
    actionLabel: formatActionLabel(hotline, t),
    url: chatUrl ?? `${channel === 'call' ? 'tel' : 'sms'}:${getDialString(phoneNumber ?? '')}`,
  };
}

/** "Get help now" for visitors of server-rendered pages, who may not have the app. */
export function registerHotlinesFeature(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /help', {
    access: 'public',
    // No query is refused: a damaged link must still show help.
    query: Joi.object<{ country?: unknown }>().unknown(),
    handler({ query, request }) {
      const language = getPageLanguage(request);
      const t = context.translator.getFixedT(language, 'hotlines');
      const countryCode = isCountryCode(query.country) ? query.country : getDefaultCountryCode(request, context.region);
      const countryNames = new Intl.DisplayNames(language, { type: 'region' });
      const now = context.clock.getCurrentTime();
      const { emergencyNumber, hotlines } = listHotlines({ countryCode, age: null, now });
      const openHotlines = hotlines.filter(({ isOpen, isRelevant }) => isOpen && isRelevant);
      const primaryHotline = openHotlines.find(({ channel }) => channel === 'call');
      const data = {
        t,
        language,
        countryCode,
        countryName: countryNames.of(countryCode),
        countries: COUNTRY_CODES.map((code) => ({ code, name: countryNames.of(code) })),
        emergencyNumber,
        primaryLine: primaryHotline && describeHotline(primaryHotline, t, language, now),
        otherLines: openHotlines
          .filter((hotline) => hotline !== primaryHotline)
          .map((hotline) => describeHotline(hotline, t, language, now)),
      };
      return { templatePath: 'features/hotlines/help', language, title: t('title'), data };
    },
  });
}
