import type { Topic } from '../../services/events';

/** What can change a group or a card. */
export const FINDING_TOPICS: Topic[] = ['files', 'keeps', 'analysis', 'device'];
