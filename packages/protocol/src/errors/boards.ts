import { error } from "./table";

export const boardErrors = {
  post_empty: error(400, "Write something to start the post."),
  tag_length: error(400, "A tag has 1 to 24 characters."),
  tag_limit: error(400, "A post can have up to 5 tags."),

  column_name_length: error(400, "A column name has 1 to 50 characters."),
  column_limit: error(409, "A board can have up to 20 columns."),
  column_gone: error(409, "That column was deleted. Choose another."),
  column_last: error(
    409,
    "The last column can't be deleted while it holds cards.",
  ),
  card_description_length: error(
    400,
    "A description has up to 2,000 characters.",
  ),
  card_gone: error(404, "That card was deleted."),
  card_limit: error(409, "A board can hold up to 2,000 cards."),
  assignee_unknown: error(400, "Choose someone who can see this board."),
  board_id_taken: error(409, "Another card or column already has that id."),
};
