import {
  hubFormat,
  issueSchema,
  linkedPage,
  repositorySchema,
} from "./hub-format";
import { sinceText, withQuery, type Provider } from "./provider";

const PER_PAGE = 50;

/** Forgejo keeps the same API. */
export const gitea: Provider = {
  ...hubFormat,
  apiRoot: ({ address }) => `${address}/api/v1`,
  headers: (token) => ({ authorization: `token ${token}` }),
  listProjects(api, page) {
    const first = withQuery("/user/repos", { limit: PER_PAGE });
    return linkedPage(api, page ?? first, repositorySchema);
  },
  listItems(api, query) {
    const first = withQuery(`/repos/${query.project.path}/issues`, {
      state: "all",
      since: sinceText(query),
      limit: PER_PAGE,
    });
    return linkedPage(api, query.page ?? first, issueSchema);
  },
};
