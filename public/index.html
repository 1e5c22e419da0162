<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<!-- A browser's translation sends the page's text to a server. -->
		<meta name="google" content="notranslate" />
		<title>Setdown</title>
		<meta name="theme-color" />
		<link rel="manifest" href="/manifest.json" />
		<link rel="apple-touch-icon" href="/app-icons/apple-180.png" />
		<!-- Inline, or a browser asks the server for it at each change of screen. -->
		<link
			rel="icon"
			href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAADAAAAAwCAYAAABXAvmHAAADuUlEQVR4nNSaXUtUQRzGn11fUFdtNbSu7KIS3MI0it52NYouwkq8q5vebuoiujDoG/RCpCBdhImoWx9ABO8KyxVz1crQLLWL8EIyQ0VcX2G3539Qydg1nRnU84PZPefsnOF55syc+c/MxiMGoVCo0OFwFEUikUM8lXQYm8tHps/U0EMNAZfL9SlaJse/F5jZNTMz85SHt6L9vkVEmJ6npKTcp6HQ3z+sEjg9PX2OGWp4uAfbkx9Op/N6cnLyu+ULKwZY6ydY++2wAazkU3wallanfFB4CtNL2ARq9YtmObYMsPYr+bUX9mHvkmY46CSDJ7+xZMZGhNmMsuMpvhj2Ey84qd3nZIc4Dpsi2p3hcNi2BkS7g+/+STrZAXsyG29j8UJyPAwzNTWF3t4+9Pf3o6/vi7RTeDweHDx4wErp6ekwiYNBWwQGWFxcRFXVM1RXv5C2GTUPwwDcvn0Ld+/eQUJCAkxgxMDQ0HeUl99jrX9dV36PJw+VlRXYv38fdNF6/3MQRF1dPUpLy9YtXpC8ck9Dg98qQwctA7Ozs/D7X2F+fh4bRe6pr/dbZeigZeDhw8cYHh6GKnKvlKGDch+YmJjE0aPHtJuAvKU6OzuQmZkBFZSfQFdXl7Z4Qcro7u6GKsoGgsFOmEKnLOWBrKMjCFPolKX0BKT9DwwMwBRS1vj4BFRQMpCR4UZ+fj5MIWVteieW0dQUhYUFUEW5D+TlmTNQUHAIqig/gbKyUmRnZ0OXrKwsnD17BqooG+CEGo8ePYAuT548tspSRSuUOH26GFeuXIYqcm9RkQ86aIfTXBlAScmlDcdEOTk5aG5u0qp9QXs5RQS0tLxGbW0Ndu7M/G9+ySN55R5d8YKxGZkwNzfHuOYDAoEAWlvbMDg4aF3Pzc1lU/HC6/UyADyCpKQkmGJNA4FAmzXpkGaiwsLCgvWdmJgIFeQJXbt2FT6fN2aemAZkouHzFVthw1YiI3R7e1vMOXTMPsA1eIYMasO7Sdxu95oLAGs2obGxMTQ2NrEJhbAVpKWl4eLFC9ZgFwujnXgrsOOq9CrEgLmZyeYTFAM9sC89Ek7b2oBscNjWgGh38n0f5NLGG9gMam4R7dY+MTc5dvHrGx25YQMoftTlcuVT7y/rNZqamjrKkxuwB+G4uLjLIl5OVsYBOmqks/M8HMH2ZYQaS9h03i5fiPZnDzejzwoe3sT2oo7RaTlrflV0GfPfKOwXu7mjcpK7LSeWtmKPMJkL5NdmjqmbldlBDe+poZ3N/Ge0jH8AAAD//7MmOb8AAAAGSURBVAMA7RN2t6B3F/0AAAAASUVORK5CYII="
		/>
		<script>
			const page = document.documentElement;

			// The window's bars follow the appearance, which the app keeps as a class on the page.
			function colourBars() {
				const isDark =
					page.matches('.dark') ||
					(!page.matches('.light') && matchMedia('(prefers-color-scheme: dark)').matches);
				const colour = isDark ? '#060607' : '#f5f5f5';
				document.querySelector('meta[name=theme-color]').content = colour;
			}
			colourBars();
			new MutationObserver(colourBars).observe(page, { attributeFilter: ['class'] });

			// Sets the chosen appearance before the first paint.
			const chosen = localStorage.getItem('setdown/preference/appearance');
			if (chosen === 'light' || chosen === 'dark') page.classList.add(chosen);
		</script>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			html {
				color-scheme: light dark;
				background: var(--background);
			}
			html.light {
				color-scheme: light;
			}
			html.dark {
				color-scheme: dark;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			textarea {
				resize: none;
			}
			/* Each paragraph runs in its own direction, instead of in the first one's. */
			[dir='auto'] {
				unicode-bidi: plaintext;
			}
			/* An empty field has no direction of its own. */
			:placeholder-shown {
				direction: inherit;
			}
			:lang(ja) {
				line-break: strict;
			}
			:lang(ko) {
				word-break: keep-all;
			}
			body :focus-visible {
				outline: 2px solid var(--foreground);
				outline-offset: 2px;
			}
			body :is(input, textarea):focus-visible {
				outline-width: 1px;
				outline-offset: 0;
			}
		</style>
	</head>
	<body>
		<noscript>Setdown needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
