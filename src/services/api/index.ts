export * from "./endpoints.generated"
export * from "./fileEndpoints"
export * from "./pagedEndpoints"
export { limits } from "./limits.generated"
