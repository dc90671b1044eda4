import { BOARD_CHANGE_RATE, type BoardChange } from "@bandstand/protocol";
import type { Feature } from "../app";
import type { Tx } from "../db/Tx";
import {
  accessBoard,
  changeBoard,
  describeBoard,
  type OpenBoard,
} from "./board";
import { addCard, deleteCard, editCard, moveCard } from "./cards";
import { addColumn, deleteColumn, moveColumn, renameColumn } from "./columns";

export const boards: Feature = {
  register(app) {
    app.route("getBoard", async ({ userId, input }) =>
      describeBoard(app, await accessBoard(app, userId, input.channelId)),
    );

    const asSender =
      <Input>(
        action: (
          tx: Tx,
          board: OpenBoard,
          input: Input,
        ) => Promise<BoardChange>,
      ) =>
      async (call: {
        userId: string;
        input: Input & { channelId: string };
      }) => {
        const { userId, input } = call;
        await app.limit(`boards:${userId}`, BOARD_CHANGE_RATE);
        return app.write(async (tx) => {
          const board = await accessBoard(tx, userId, input.channelId, "send");
          return changeBoard(tx, board, action, input);
        });
      };
    app.route("addColumn", asSender(addColumn));
    app.route("renameColumn", asSender(renameColumn));
    app.route("moveColumn", asSender(moveColumn));
    app.route("deleteColumn", asSender(deleteColumn));
    app.route("addCard", asSender(addCard));
    app.route("editCard", asSender(editCard));
    app.route("moveCard", asSender(moveCard));
    app.route("deleteCard", asSender(deleteCard));
  },
};
