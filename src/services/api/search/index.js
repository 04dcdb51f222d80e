export * from "./doctors";
export * from "./postcodes";
