interface Standard {
  textScale: number;
  /** The theme's own colours, and those that only other themes have. */
  colors: { page: string; inks: string[]; foreign: string[] };
  /** The app's own labels, one to a line. What people wrote may end in an ellipsis; these may not. */
  labels: string;
  minTargetPt: number;
  /** Names the button that floats over a timeline only until its end is reached. */
  passing: string;
}

/** Runs in the page, and lists what is wrong with the screen or sheet in front. */
export function measure({
  textScale,
  colors,
  labels,
  minTargetPt,
  passing,
}: Standard) {
  const CONTROLS = `button, a[href], input:not([type=file]), textarea, [role=button], [role=link],
    [role=tab], [role=switch], [role=checkbox], [role=radio], [role=menuitem], [role=slider]`;
  const SMALLEST_TEXT_PT = 11;
  const SLACK_PT = 2;

  const faults = new Set<string>();
  const front =
    [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const style = getComputedStyle;
  const boxOf = (part: Element | Range) => part.getBoundingClientRect();
  const isShown = (part: Element) =>
    !part.closest("[inert], [aria-hidden=true]") &&
    part.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    boxOf(part).width + boxOf(part).height > 2;
  const ancestorsOf = ({ parentElement: parent }: Node): HTMLElement[] =>
    parent && parent !== document.body ? [parent, ...ancestorsOf(parent)] : [];
  const sticksOut = (inner, outer, slackY = SLACK_PT) =>
    inner.left < outer.left - SLACK_PT ||
    inner.right > outer.right + SLACK_PT ||
    inner.top < outer.top - slackY ||
    inner.bottom > outer.bottom + slackY;

  function textsIn(part: Element, pattern: RegExp) {
    const walker = document.createTreeWalker(part, NodeFilter.SHOW_TEXT);
    const texts: Text[] = [];
    while (walker.nextNode()) texts.push(walker.currentNode);
    return texts.filter(
      (text) => pattern.test(text.data) && isShown(text.parentElement),
    );
  }

  /** Whether all of it is in view and takes presses, as things are scrolled now. */
  function obstacleTo(control: Element): string | undefined {
    const { left, right, top, bottom, width, height } = boxOf(control);
    const [x, y] = [left + width / 2, top + height / 2];
    const points = [
      [x, y],
      [left + SLACK_PT, y],
      [right - SLACK_PT, y],
    ];
    // A tall card is read by scrolling.
    if (height < innerHeight / 4)
      points.push([x, top + SLACK_PT], [x, bottom - SLACK_PT]);
    for (const point of points) {
      const hit = document.elementFromPoint(...point);
      // A column's resize handle lies over the edges of both its neighbours.
      if (control.contains(hit) || hit?.closest("[role=separator]")) continue;
      const other = hit?.closest(CONTROLS);
      if (other?.ariaLabel === passing) continue;
      // A card may carry a button near its edge.
      const isCarried = other && !sticksOut(boxOf(other), boxOf(control));
      if (isCarried && point !== points[0]) continue;
      return other && !other.contains(control)
        ? `is under “${nameOf(other)}”`
        : "is clipped or out of reach";
    }
  }

  /** Scrolls only what a person could, and to each place that they might try. */
  function reach(control: Element) {
    let obstacle = obstacleTo(control);
    if (!obstacle) return undefined;
    const scrolls = (overflow: string) => /auto|scroll/.test(overflow);
    const before = ancestorsOf(control).map(
      (part) => [part, part.scrollLeft, part.scrollTop] as const,
    );
    for (const along of [0.5, 0, 1]) {
      for (const [part] of before) {
        const [inner, outer] = [boxOf(control), boxOf(part)];
        if (scrolls(style(part).overflowY))
          part.scrollTop +=
            inner.top - outer.top - (outer.height - inner.height) * along;
        if (scrolls(style(part).overflowX))
          part.scrollLeft +=
            inner.left - outer.left - (outer.width - inner.width) / 2;
      }
      obstacle &&= obstacleTo(control);
    }
    for (const [part, scrollLeft, scrollTop] of before)
      Object.assign(part, { scrollLeft, scrollTop });
    return obstacle;
  }

  function isCut(text: Text, control: Element) {
    const range = new Range();
    range.selectNode(text);
    const words = boxOf(range);
    // Letters may be taller than their line.
    const slackY = parseFloat(style(text.parentElement).fontSize) / 2;
    const cropped = ancestorsOf(text).some(
      (part) =>
        control.contains(part) &&
        style(part).overflowX !== "visible" &&
        sticksOut(words, boxOf(part), slackY),
    );
    // A count may sit on a control's corner.
    if (/^[\d%]+$/.test(text.data)) return cropped;
    if (cropped) return labels.split("\n").includes(text.data);
    return sticksOut(boxOf(text.parentElement), boxOf(control), slackY);
  }

  function nameOf(control: Element) {
    return (control.ariaLabel ?? control.textContent).slice(0, 40);
  }

  // Initials and emoji take their size from what holds them.
  const texts = textsIn(front, /\p{L}{3}/u);
  if (texts.length === 0) faults.add("there is nothing to read");
  for (const { data, parentElement } of texts) {
    // The wordmark is a picture.
    if (parentElement.closest("[role=img]")) continue;
    const size = parseFloat(style(parentElement).fontSize) / textScale;
    const isWhole = Math.abs(size - Math.round(size)) < 0.01;
    if (!isWhole || size < SMALLEST_TEXT_PT - 0.01)
      faults.add(`“${data.slice(0, 40)}” did not grow`);
  }

  const direction = style(front.querySelector("button") ?? front).direction;
  if (direction !== document.dir) faults.add(`it runs ${direction}`);
  for (const field of front.querySelectorAll("input:placeholder-shown"))
    if (style(field).direction !== document.dir)
      faults.add(`the hint in “${nameOf(field)}” runs the wrong way`);

  const painted = new Set(
    [...front.querySelectorAll("*")]
      // The theme picker shows the other themes.
      .filter((part) => !part.closest("[role=radio], [inert], noscript"))
      .flatMap((part) => [style(part).color, style(part).backgroundColor]),
  );
  if (
    style(document.body).backgroundColor !== colors.page ||
    !colors.inks.some((ink) => painted.has(ink))
  )
    faults.add("the theme is not in use");
  for (const color of colors.foreign)
    if (painted.has(color)) faults.add(`${color} is another theme's`);

  for (const control of front.querySelectorAll(CONTROLS)) {
    // A link or a name within a line of text is as large as its words.
    if (
      !isShown(control) ||
      control.closest("[dir=auto]:not(input, textarea)") ||
      style(control).display === "inline"
    )
      continue;
    const note = (fault: string) => faults.add(`“${nameOf(control)}” ${fault}`);
    const { width, height } = boxOf(control);
    if (
      !control.matches("input, textarea") &&
      Math.min(width, height) < minTargetPt - 0.5
    )
      note(`is only ${Math.round(width)} by ${Math.round(height)}`);
    if (textsIn(control, /\p{L}{2}|\d/u).some((text) => isCut(text, control)))
      note("has its label cut");
    const isOff = control.closest(":disabled, [aria-disabled=true]");
    const obstacle = !isOff && reach(control);
    if (obstacle) note(obstacle);
  }
  return [...faults];
}
