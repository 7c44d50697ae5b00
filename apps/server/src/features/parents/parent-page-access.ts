import type { Account, Language, LinkedChild } from '@wellness/domain';
import type { FastifyRequest } from 'fastify';
import Joi from 'joi';
import { uuidSchema } from '../../http/schemas.ts';
import { getPageLanguage } from '../../pages/page-languages.ts';
import type { PageResult } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { listChildren } from './children-service.ts';
import { createUnusableLinkPage, getParentPagePath } from './link-renewal-pages.ts';
import { resolveParentPageLink } from './parent-page-links.ts';

export interface ChildPageParams {
  token: string;
  childId: string;
}

export interface ParentPageVisitor {
  parent: Account;
  children: LinkedChild[];
  language: Language;
}

export const childPageParamsSchema = Joi.object<ChildPageParams, true>({ token: Joi.string(), childId: uuidSchema });

export function getChildPagePaths(
  { token, childId }: ChildPageParams,
  language: Language,
): Record<'overview' | 'note' | 'consent', string> {
  const pagePath = getParentPagePath(token);
  return {
    overview: `${pagePath}?childId=${childId}&language=${language}`,
    note: `${pagePath}/children/${childId}/note`,
    consent: `${pagePath}/children/${childId}/consent?language=${language}`,
  };
}

/** Calls createResult for a usable token. The token is the parent's only credential, so the pages use no cookie. */
export async function respondToParent(
  context: ServerContext,
  request: FastifyRequest,
  token: string,
  createResult: (visitor: ParentPageVisitor) => PageResult | Promise<PageResult>,
): Promise<PageResult> {
  const resolution = await resolveParentPageLink(context, token);
  if (resolution.errorCode !== null) return createUnusableLinkPage(context, request, token, resolution);
  const owner = await loadAccount(context, context.database, resolution.link.parentId);
  return createResult({
    parent: owner.account,
    children: await listChildren(context, owner),
    language: getPageLanguage(request, owner.account.language),
  });
}
