const PLATFORM_HOSTS = {
  instagram: /(^|\.)(instagram\.com|instagr\.am)$/,
  tiktok: /(^|\.)tiktok\.com$/,
  youtube: /(^|\.)(youtube\.com|youtu\.be)$/,
  facebook: /(^|\.)(facebook\.com|fb\.(com|me|watch))$/,
  pinterest: /(^|\.)(pinterest\.(com|(com?\.)?[a-z]{2})|pin\.it)$/,
};

export type Platform = keyof typeof PLATFORM_HOSTS;

/** The oEmbed endpoints that need no token and include the caption. */
const OEMBED_URLS: Partial<Record<Platform, string>> = {
  tiktok: 'https://www.tiktok.com/oembed',
  facebook: 'https://graph.facebook.com/v25.0/oembed_video',
};

export function findPlatform(url: string): Platform | null {
  const { hostname } = new URL(url);
  const platforms = Object.keys(PLATFORM_HOSTS) as Platform[];
  return platforms.find((platform) => PLATFORM_HOSTS[platform].test(hostname)) ?? null;
}

export function buildOembedUrl(postUrl: string): string | null {
  const platform = findPlatform(postUrl);
  const endpointUrl = platform && OEMBED_URLS[platform];
  return endpointUrl ? `${endpointUrl}?url=${encodeURIComponent(postUrl)}&format=json` : null;
}
