export const diaryRoutes = [];
