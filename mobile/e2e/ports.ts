/** Different from those of `npm run dev`, so that both can run at once. */
export const APP_PORT = 8091;
export const API_PORT = 8797;
