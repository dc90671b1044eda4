export * from "./follow";
export * from "./WorkTool";
