@config './tailwind.config.ts';

@tailwind base;
@tailwind utilities;
