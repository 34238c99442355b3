declare module 'virtual:icon-font.css';

declare module 'virtual:languages' {
  const files: {tag: string; name: string; url: string}[];
  export default files;
}
