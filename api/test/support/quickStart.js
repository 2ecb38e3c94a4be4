/** Node flags for a short-lived server. Optimising the embedded database's WebAssembly takes longer than its tests gain from it. */
export const QUICK_START = ['--no-wasm-dynamic-tiering', '--no-wasm-tier-up'];
