import { blockRule } from '../blocks/block-rule';
import { shareRule } from '../partners/share-rule';
import { statementRule } from '../partners/statement-rule';

export const scheduleRules = { blocks: blockRule, partnerShares: shareRule, partnerStatements: statementRule };
