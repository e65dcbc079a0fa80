export const createNotesAndTasks = 'SELECT 1;';
