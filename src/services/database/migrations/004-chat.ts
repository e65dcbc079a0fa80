export const createChat = 'SELECT 1;';
