import { PLANNING_RATES } from "@bandstand/protocol";
import type { Feature } from "../app";
import { limitedWrite } from "../http/limited-write";
import { getNote, listNoteVersions, saveNote } from "./notes";

export const notes: Feature = {
  register(app) {
    app.route("getNote", ({ userId, input }) => getNote(app, userId, input));
    app.route("listNoteVersions", ({ userId, input }) =>
      listNoteVersions(app, userId, input),
    );
    const editing = limitedWrite(app, "notes", PLANNING_RATES.edits);
    app.route("saveNote", editing(saveNote));
  },
};
