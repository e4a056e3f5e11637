export function findSmallTargets(page) {
  const controls = page.locator(
    'button, input, select, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]'
  )
  return controls
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((element) => `target under 44 points: ${element.ariaLabel ?? element.textContent}`)
    )
}

/** Finds text that is wider than a box around it. Text with an ellipsis or in a horizontal scroll view is exempt. */
export function findOverflowingText(page) {
  return page
    .locator('div[dir=auto], h1[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isOverflowing(element) {
        const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis'
        const { left, right } = element.getBoundingClientRect()
        if (!hasEllipsis && element.scrollWidth > element.clientWidth + 1) return true
        for (let box = element.parentElement; box; box = box.parentElement) {
          const { overflowX, display } = getComputedStyle(box)
          if (overflowX === 'auto') return false
          const bounds = box.getBoundingClientRect()
          if (display !== 'contents' && overflowX === 'hidden' && (left < bounds.left - 1 || right > bounds.right + 1))
            return true
        }
        return false
      }
      return elements.filter(isOverflowing).map(({ textContent }) => `text overflows: ${textContent.slice(0, 60)}`)
    })
}

/** Playwright scrolls a control into view even inside a box that a user cannot scroll, which shifts an open sheet. */
export function resetUnscrollableBoxes(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0
    }
  })
}
