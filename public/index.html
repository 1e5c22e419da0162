<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
		/>
		<!-- A browser's translation sends the page's text to a server. -->
		<meta name="google" content="notranslate" />
		<title>Setdown</title>
		<script>
			// Sets the chosen appearance before the first paint.
			const chosen = localStorage.getItem('setdown/preference/appearance');
			if (chosen === 'light' || chosen === 'dark')
				document.documentElement.classList.add(chosen);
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
			/* A field grows with its text, as on a phone. */
			textarea {
				field-sizing: content;
				resize: none;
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
