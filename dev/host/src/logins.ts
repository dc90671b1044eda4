import type { Login } from "./ScriptedUser";

const PASSWORD = "bandstand-demo";

function demoLogin(name: string): Login {
  const username = name.toLowerCase();
  return {
    email: `${username}@demo.test`,
    password: PASSWORD,
    username,
    displayName: `${name} (demo)`,
  };
}

/** The demo's people. All are made up, and exist only on a dev backend. */
export const DEMO_LOGINS = {
  ada: demoLogin("Ada"),
  ben: demoLogin("Ben"),
  cleo: demoLogin("Cleo"),
  dara: demoLogin("Dara"),
  emi: demoLogin("Emi"),
  farid: demoLogin("Farid"),
};
