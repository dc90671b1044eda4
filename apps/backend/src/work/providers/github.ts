import {
  hubFormat,
  issueSchema,
  linkedPage,
  repositorySchema,
} from "./hub-format";
import { sinceText, withQuery, type Provider } from "./provider";

const PER_PAGE = 100;
/** These serve their API from a host of its own. An Enterprise Server has it under a path. */
const HOSTED = /^(?:github\.com|[\w-]+\.ghe\.com)$/;

export const github: Provider = {
  ...hubFormat,
  apiRoot({ address }) {
    const host = new URL(address).host.replace(/^www\./, "");
    return HOSTED.test(host) ? `https://api.${host}` : `${address}/api/v3`;
  },
  headers: (token) => ({
    authorization: `Bearer ${token}`,
    accept: "application/vnd.github+json",
    "x-github-api-version": "2022-11-28",
  }),
  listProjects(api, page) {
    const first = withQuery("/user/repos", {
      sort: "pushed",
      per_page: PER_PAGE,
    });
    return linkedPage(api, page ?? first, repositorySchema);
  },
  listItems(api, query) {
    const first = withQuery(`/repos/${query.project.path}/issues`, {
      state: "all",
      sort: "updated",
      direction: "desc",
      since: sinceText(query),
      per_page: PER_PAGE,
    });
    return linkedPage(api, query.page ?? first, issueSchema);
  },
};
