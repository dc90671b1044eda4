import { error } from "./table";

export const planningErrors = {
  time_missing: error(400, "Choose a date and a time."),
  time_out_of_range: error(400, "Choose a date between 2000 and 2099."),
  time_skipped: error(
    400,
    "That time does not exist: the clocks go forward that night. Choose another.",
  ),
  time_zone_unknown: error(400, "That time zone is not known."),
  end_before_start: error(400, "The end must come after the start."),
  lasts_too_long: error(400, "This can last up to a year."),

  event_description_length: error(
    400,
    "A description has up to 1,000 characters.",
  ),
  event_location_length: error(400, "A place has up to 200 characters."),
  event_two_places: error(400, "Choose a place or a voice room, not both."),
  event_room_unknown: error(400, "Choose one of this server's voice rooms."),
  event_overlaps_itself: error(400, "A repeating event can last up to 7 days."),
  event_in_past: error(400, "That time has already passed."),
  event_over: error(409, "That event is over."),
  event_cancelled: error(409, "That event was cancelled."),
  event_limit: error(409, "There can be up to 100 upcoming events."),
  event_id_taken: error(409, "Another event already has that id."),
  event_date_unknown: error(400, "The event doesn't take place then."),
  event_skip_limit: error(409, "Up to 200 dates of an event can be cancelled."),
  invitee_limit: error(400, "You can invite up to 50 friends."),
  invitee_not_friend: error(400, "You can invite only your friends."),
  entry_limit: error(409, "A calendar can hold up to 2,000 entries."),

  poll_question_length: error(400, "A question has 1 to 300 characters."),
  poll_option_count: error(400, "A poll has 2 to 10 options."),
  poll_option_length: error(400, "An option has 1 to 100 characters."),
  poll_option_repeated: error(400, "Each option must be different."),
  poll_closes_in_past: error(400, "Choose a close time in the future."),
  poll_closed: error(409, "This poll has closed."),
  poll_single_choice: error(400, "Choose one option in this poll."),
  poll_option_unknown: error(400, "That is not one of this poll's options."),

  note_length: error(400, "A note has up to 100,000 characters."),
  note_changed: error(409, "Someone saved this note while you were editing."),
};
