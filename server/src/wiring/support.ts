import type { Instant } from '@fleet/core/time/zones';
import type { Article } from '../assistant/articles';
import type { Agent } from '../back-office/agents';
import type { Routes } from '../http/routes';
import type { Services } from '../services';

export interface SupportTables {
  helpArticles: Article;
  agents: Agent & { passwordHash: string };
  agentSessions: { tokenHash: string; agentId: string; expiresAt: Instant };
}

export const supportOpenRoutes = (_services: Services): Routes[] => [];

export const supportHostRoutes = (_services: Services): Routes[] => [];
