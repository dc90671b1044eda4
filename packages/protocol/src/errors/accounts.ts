import { error } from "./table";

export const accountErrors = {
  email_invalid: error(400, "Enter an email address, like name@example.com."),
  email_taken: error(409, "That email already has an account. Try signing in."),
  password_length: error(400, "A password has 8 to 256 characters."),
  password_missing: error(400, "Enter your password."),
  wrong_credentials: error(401, "Wrong email or password."),
  username_length: error(400, "A username has 3 to 32 characters."),
  username_characters: error(
    400,
    "Use letters a to z, digits and underscores, with dots or dashes between them.",
  ),
  username_taken: error(409, "That username is taken."),
  display_name_length: error(400, "A display name has 1 to 64 characters."),
  bio_length: error(400, "A bio has up to 300 characters."),
  sign_up_unfinished: error(403, "Choose a username first."),
  host_invalid: error(400, "Enter a host, like chat.example.com."),
  host_insecure: error(400, "This host must be reached over https."),
  picture_unreadable: error(400, "That file isn't a picture that we can read."),
  picture_too_large: error(
    413,
    "A picture can be up to 25 MB and 120 megapixels.",
  ),
};
