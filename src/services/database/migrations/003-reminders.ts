export const createReminders = 'SELECT 1;';
