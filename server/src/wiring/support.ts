import type { Instant } from '@fleet/core/time/zones';
import type { Article } from '../assistant/articles';
import type { Agent } from '../back-office/agents';
import { backOfficeRoutes } from '../back-office/routes';
import type { Routes } from '../http/routes';
import { messageRoutes } from '../messages/routes';
import type { Services } from '../services';

export interface SupportTables {
  helpArticles: Article;
  agents: Agent & { passwordHash: string };
  agentSessions: { tokenHash: string; agentId: string; expiresAt: Instant };
}

export const supportOpenRoutes = (services: Services): Routes[] => [backOfficeRoutes(services)];

export const supportHostRoutes = (_services: Services): Routes[] => [messageRoutes];
