import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type AffirmationCategory, type Language } from '@wellness/domain';
import type { Conversation, ReplyRequest } from '../../ports/ai-model.ts';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const DISPLAY_NAMES = new Intl.DisplayNames('en', { type: 'language' });
const NAME_BY_LANGUAGE = new Map(LANGUAGES.map((language) => [language, DISPLAY_NAMES.of(language)]));

/** Returns a function that fills the `{{name}}` placeholders of the file. */
function loadPrompt(fileName: string): (values?: Record<string, string | undefined>) => string {
  const template = readFileSync(path.join(import.meta.dirname, 'prompts', fileName), 'utf8');
  return (values = {}) =>
    template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

const renderReplyPrompt = loadPrompt('reply.md');
const renderRiskPrompt = loadPrompt('reply-risk.md');
const renderClassificationPrompt = loadPrompt('classification.md');
const renderAffirmationPrompt = loadPrompt('affirmation.md');

/** Some chat templates require alternating roles, so an unanswered message joins the next one. */
function buildAlternatingMessages({ history, text }: Conversation): PromptMessage[] {
  const messages: PromptMessage[] = [];
  for (const turn of [...history, { text, replyText: null }]) {
    const lastMessage = messages.at(-1);
    if (lastMessage?.role === 'user') lastMessage.content += `\n\n${turn.text}`;
    else messages.push({ role: 'user', content: turn.text });
    if (turn.replyText !== null) messages.push({ role: 'assistant', content: turn.replyText });
  }
  return messages;
}

export function buildReplyMessages(request: ReplyRequest): PromptMessage[] {
  const { ageGroup, countryCode, script, risk } = request;
  const language = NAME_BY_LANGUAGE.get(request.language);
  const examSeason = request.isExamSeason ? 'yes' : 'no';
  const sections = [renderReplyPrompt({ ageGroup, countryCode, language, script, examSeason })];
  if (risk) sections.push(renderRiskPrompt({ severity: risk.severity, categories: risk.categories.join(', ') }));
  return [{ role: 'system', content: sections.join('\n') }, ...buildAlternatingMessages(request)];
}

export function buildClassificationMessages({ history, text }: Conversation): PromptMessage[] {
  return [
    { role: 'system', content: renderClassificationPrompt() },
    { role: 'user', content: JSON.stringify({ history, text }) },
  ];
}

export function buildAffirmationMessages(language: Language, category: AffirmationCategory): PromptMessage[] {
  return [
    { role: 'system', content: renderAffirmationPrompt({ language: NAME_BY_LANGUAGE.get(language) }) },
    { role: 'user', content: category.replace('_', '-') },
  ];
}
