export const SEC_PER_MINUTE = 60;
export const MS_PER_SEC = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
