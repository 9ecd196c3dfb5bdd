export const REPORT_REASONS = ['false', 'offensive', 'biased', 'other'];
export const MAX_REPORT_COMMENT_LENGTH = 1000;
