@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-display: 'DMSerifDisplay_400Regular';
	--font-book: 'LibreBaskerville_400Regular';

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
			--surface-shadow: 0 1px 3px 0 #00000014;
			--field-shadow: 0 1px 3px 0 #00000014;
		}

		@variant dark {
			--background: #060607;
			--surface: #18181b;
			--foreground: #fcfcfc;
			--accent: #fcfcfc;
			--accent-foreground: #18181b;
			--default: #27272a;
			--segment: #46464c;
			--border: #28282c;
			--separator: #343439;
			--muted: #9f9fa9;
			--danger: #f66d67;
			--danger-foreground: #18181b;
			--backdrop: #000000a6;
			--surface-shadow: 0 0 0 0 #00000000;
			--field-shadow: 0 0 0 0 #00000000;
		}
	}
}
