import type { LanguageRegistration } from "shiki/core";

export interface Grammar {
  /** Its own name first, then what else people write after the fence. */
  names: [string, ...string[]];
  load: () => Promise<{ default: LanguageRegistration[] }>;
}

// None of these embeds another: a grammar that two chunks share would load with the first screen.
const GRAMMARS: Grammar[] = [
  {
    names: ["tsx", "ts", "typescript", "js", "jsx", "javascript"],
    load: () => import("shiki/langs/tsx.mjs"),
  },
  {
    names: ["shellscript", "sh", "bash", "shell", "zsh"],
    load: () => import("shiki/langs/shellscript.mjs"),
  },
  { names: ["c", "h", "cpp", "c++"], load: () => import("shiki/langs/c.mjs") },
  {
    names: ["csharp", "cs", "c#"],
    load: () => import("shiki/langs/csharp.mjs"),
  },
  { names: ["css"], load: () => import("shiki/langs/css.mjs") },
  { names: ["diff", "patch"], load: () => import("shiki/langs/diff.mjs") },
  { names: ["go", "golang"], load: () => import("shiki/langs/go.mjs") },
  { names: ["java"], load: () => import("shiki/langs/java.mjs") },
  { names: ["json", "jsonc"], load: () => import("shiki/langs/json.mjs") },
  { names: ["kotlin", "kt"], load: () => import("shiki/langs/kotlin.mjs") },
  { names: ["python", "py"], load: () => import("shiki/langs/python.mjs") },
  { names: ["rust", "rs"], load: () => import("shiki/langs/rust.mjs") },
  { names: ["sql"], load: () => import("shiki/langs/sql.mjs") },
  { names: ["swift"], load: () => import("shiki/langs/swift.mjs") },
  { names: ["toml"], load: () => import("shiki/langs/toml.mjs") },
  { names: ["yaml", "yml"], load: () => import("shiki/langs/yaml.mjs") },
];

export function grammarFor(language: string): Grammar | undefined {
  return GRAMMARS.find(({ names }) => names.includes(language.toLowerCase()));
}
