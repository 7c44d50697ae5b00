import {
  getMaxScreeningScore,
  MOODS,
  SAFETY_PLAN_SECTIONS,
  summarizeSafetyPlanItems,
  SUMMARY_RESULT_COUNT_PER_TOOL,
  type LocalDate,
  type LocalDateRange,
  type Mood,
  type SafetyPlan,
  type ScreeningResult,
  type ScreeningTool,
} from '@wellness/domain';
import { renderMarkup, type Markup } from '../documents/markup';
import { formatDateRange, renderDocument, renderHandwriting, type DocumentContext } from '../documents/render-document';
import { SUMMARY_CSS } from './summary-css';

// Content is measured in characters of safety plan text. A dense page is set smaller, so that it stays one page.
const DENSE_PAGE_MIN_SIZE = 1000;
const SCREENING_ROW_SIZE = 90;
const MESSAGE_CHARACTER_SIZE = 3;

interface ScreeningHistory {
  tool: ScreeningTool;
  instrumentName: string;
  /** Oldest first. */
  results: { localDate: LocalDate; data: ScreeningResult }[];
}

/** A part that the user left out is null or empty, and leaves no trace on the page. */
export interface SummaryContent {
  today: LocalDate;
  name: string | null;
  message: string;
  checkIns: { range: LocalDateRange; moods: Mood[] } | null;
  screenings: ScreeningHistory[];
  safetyPlan: SafetyPlan | null;
}

function renderSection(title: string, detail: string, content: Markup): Markup {
  return renderMarkup`<section>
    <div class="section-heading"><h2>${title}</h2><span class="detail">${detail}</span></div>
    ${content}
  </section>`;
}

function renderMoods(context: DocumentContext, { range, moods }: NonNullable<SummaryContent['checkIns']>): Markup {
  const { t, formatNumber } = context;
  const tiles = MOODS.map((mood) => {
    const count = moods.filter((value) => value === mood).length;
    return renderMarkup`<div class="${mood}">
      <div class="mood-image"></div>
      <div class="display">${formatNumber(count)}</div>
      <div class="detail">${t(`common:moods.${mood}`)}</div>
      <div class="bar"><div style="width: ${Math.round((count / moods.length) * 100)}%"></div></div>
    </div>`;
  });
  return renderSection(
    t('page.moods', { count: moods.length }),
    formatDateRange(context, range),
    renderMarkup`<div class="moods">${tiles}</div>`,
  );
}

function renderScreeningRow(
  { t, formatLocalDate }: DocumentContext,
  { tool, instrumentName, results }: ScreeningHistory,
): Markup {
  const cells = Array.from({ length: SUMMARY_RESULT_COUNT_PER_TOOL }, (_, index) => {
    const result = results.at(-1 - index);
    if (result === undefined) return renderMarkup`<td></td>`;
    const { score, band } = result.data;
    return renderMarkup`<td>
      <span class="display">${score}</span> ${band === 'none' ? t('page.noRiskAnswer') : t(`screenings:bands.${band}`)}
      <div class="detail">${formatLocalDate(result.localDate, 'dayMonthYear')}</div>
    </td>`;
  });
  const topic = t(`screenings:tools.${tool}.name`);
  const scale =
    tool === 'cssrs' ? t('page.riskTier') : t('page.scale', { topic, maxScore: getMaxScreeningScore(tool) });
  return renderMarkup`<tr><th scope="row"><div class="display">${instrumentName}</div><div class="detail">${scale}</div></th>${cells}</tr>`;
}

function listPlanSections(plan: SafetyPlan | null) {
  if (plan === null) return [];
  return SAFETY_PLAN_SECTIONS.map((name) => ({ name, ...summarizeSafetyPlanItems(plan[name]) })).filter(
    ({ text }) => text !== '',
  );
}

export function renderSummaryHtml(context: DocumentContext, content: SummaryContent): Promise<string> {
  const { t, formatLocalDate } = context;
  const { today, name, checkIns, screenings } = content;
  const message = content.message.trim();
  const rows = screenings.map((history) => renderScreeningRow(context, history));
  const planSections = listPlanSections(content.safetyPlan);
  const planCells = planSections.map(
    (section) => renderMarkup`<div>
      <h3>${t(`safety-plan:sections.${section.name}.title`)}</h3>
      ${section.text}
      ${section.omittedCount > 0 && renderMarkup`<span class="detail">${t('page.more', { count: section.omittedCount })}</span>`}
    </div>`,
  );
  const planText = planSections.map(({ text }) => text).join('');
  const userText = [name, message, planText].join(' ');
  const size = planText.length + rows.length * SCREENING_ROW_SIZE + message.length * MESSAGE_CHARACTER_SIZE;
  const isDense = size > DENSE_PAGE_MIN_SIZE;
  const messageParagraph = renderMarkup`<p class="message handwriting">${renderHandwriting(message, 'neat')}</p>`;

  const body = renderMarkup`<main class="${isDense && 'dense'}">
    <header><div>
      <h1>${t('page.title')}</h1>
      <p>${[name, formatLocalDate(today, 'dayMonthYear')].filter(Boolean).join(' · ')}</p>
    </div></header>
    ${message !== '' && renderSection(t('page.message'), '', messageParagraph)}
    ${checkIns && renderMoods(context, checkIns)}
    ${rows.length > 0 && renderSection(t('page.screenings'), t('page.newestFirst'), renderMarkup`<table>${rows}</table>`)}
    ${planCells.length > 0 && renderSection(t('page.safetyPlan'), '', renderMarkup`<div class="plan">${planCells}</div>`)}
    <footer class="detail">${t('page.footer', { appName: t('common:appName') })}</footer>
  </main>`;
  return renderDocument(context, {
    title: t('page.title'),
    css: SUMMARY_CSS,
    body,
    userText,
    handwritingFonts: ['neat'],
    moods: checkIns ? MOODS : [],
  });
}
