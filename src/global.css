@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-display: 'DMSerifDisplay_400Regular';
	--font-book: 'LibreBaskerville_400Regular';
	--font-system: sans-serif;
	--font-system-serif: serif;

	/* In pixels, so that larger text gets the room instead of the margins. */
	--spacing: 4px;
	--radius: 8px;
	--field-radius: 12px;
}

/* HeroUI mixes these colours, and can't read a mix back in a browser. */
@theme inline static {
	--color-default-hover: var(--border);
	--color-accent-hover: var(--muted);
	--color-danger-hover: var(--muted);
}

@layer theme {
	:root {
		@variant ios {
			--font-system: system-ui;
			--font-system-serif: ui-serif;
		}

		/* A phone finds its own fallback for a letter that a face lacks. */
		@variant web {
			--font-normal: 'GoogleSansFlex_400Regular', system-ui, sans-serif;
			--font-medium: 'GoogleSansFlex_500Medium', system-ui, sans-serif;
			--font-book: 'LibreBaskerville_400Regular', ui-serif, serif;
			--font-system: system-ui, sans-serif;
			--font-system-serif: ui-serif, serif;
		}

		@variant light {
			--background: #f5f5f5;
			--surface: #ffffff;
			--foreground: #18181b;
			--accent: #18181b;
			--accent-foreground: #fcfcfc;
			--default: #ebebec;
			--segment: #ffffff;
			--border: #dedee0;
			--separator: #dedee0;
			--muted: #65656e;
			--danger: #c51d25;
			--danger-foreground: #ffffff;
			--backdrop: #00000080;
			--matter-sage: #9db59a;
			--matter-sky: #93b0cf;
			--matter-clay: #d3a18a;
			--matter-heather: #ad9fc9;
			--matter-sand: #d2bd88;
			--matter-sea: #86b7b3;
			--matter-rose: #d0a0ad;
			--matter-slate: #9aa5b5;
			--surface-shadow: 0 1px 3px 0 #00000014;
			--field-shadow: 0 1px 3px 0 #00000014;
		}

		@variant dark {
			--background: #060607;
			--surface: #18181b;
			--foreground: #fcfcfc;
			/* White would glare at night. */
			--accent: #56565f;
			--accent-foreground: #fcfcfc;
			--default: #27272a;
			--segment: #46464c;
			--border: #28282c;
			--separator: #343439;
			--muted: #9f9fa9;
			--danger: #f66d67;
			--danger-foreground: #18181b;
			--backdrop: #000000a6;
			--matter-sage: #4f6a50;
			--matter-sky: #45627f;
			--matter-clay: #84573f;
			--matter-heather: #5f537d;
			--matter-sand: #7a6a3b;
			--matter-sea: #3c6a67;
			--matter-rose: #7f5360;
			--matter-slate: #515c6c;
			--surface-shadow: 0 0 0 0 #00000000;
			--field-shadow: 0 0 0 0 #00000000;
		}
	}
}
