export * from "./endpoints.generated"
export { limits } from "./limits.generated"
