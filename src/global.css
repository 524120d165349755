@import "tailwindcss";
@import "uniwind";

@theme {
  /* Each weight is its own font file, so the weight classes choose a family. */
  --font-weight-*: initial;
  --font-normal: "FigtreeRegular";
  --font-medium: "FigtreeMedium";
  --font-semibold: "FigtreeSemiBold";
  --font-bold: "FigtreeBold";
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-card: #ffffff;
      --color-sidebar: #f2f2f5;
      --color-foreground: #131318;
      --color-muted: #f3f3f6;
      --color-muted-foreground: #63636e;
      --color-border: #e3e3e8;
      --color-outline: #8b8b96;
      --color-thumb: #ffffff;
      --color-on-fill: #ffffff;

      --color-blue-fill: #2f62dd;
      --color-blue-edge: #1d3f96;
      --color-blue-wash: #e4ecfd;
      --color-blue-ink: #2450b8;

      --color-teal-fill: #0b7c86;
      --color-teal-edge: #065159;
      --color-teal-wash: #d9f1f3;
      --color-teal-ink: #09646c;

      --color-green-fill: #187f4c;
      --color-green-edge: #0d5331;
      --color-green-wash: #ddf3e6;
      --color-green-ink: #136a3f;

      --color-amber-fill: #a86400;
      --color-amber-edge: #704200;
      --color-amber-wash: #fdf0d0;
      --color-amber-ink: #845000;
      --color-amber-mark: #e39400;

      --color-orange-fill: #c64a12;
      --color-orange-edge: #86300a;
      --color-orange-wash: #fde9dc;
      --color-orange-ink: #a13c0e;

      --color-red-fill: #cf3140;
      --color-red-edge: #8c1d28;
      --color-red-wash: #fde4e6;
      --color-red-ink: #b02533;

      --color-pink-fill: #c7327c;
      --color-pink-edge: #861e52;
      --color-pink-wash: #fce3ef;
      --color-pink-ink: #a32564;

      --color-violet-fill: #7a4bdb;
      --color-violet-edge: #502d99;
      --color-violet-wash: #ede6fd;
      --color-violet-ink: #623abb;

      --color-slate-fill: #5f6b7f;
      --color-slate-edge: #3d4656;
      --color-slate-wash: #e9ecf1;
      --color-slate-ink: #4b5668;
    }

    @variant dark {
      --color-background: #1f1f24;
      --color-card: #25252b;
      --color-sidebar: #161619;
      --color-foreground: #f7f7f9;
      --color-muted: #2f2f36;
      --color-muted-foreground: #a9a9b4;
      --color-border: #383840;
      --color-outline: #80808c;
      --color-thumb: #494953;
      --color-on-fill: #ffffff;

      --color-blue-fill: #2f62dd;
      --color-blue-edge: #1d3f96;
      --color-blue-wash: #252e48;
      --color-blue-ink: #9db9fb;

      --color-teal-fill: #0b7c86;
      --color-teal-edge: #065159;
      --color-teal-wash: #1d353a;
      --color-teal-ink: #78d2da;

      --color-green-fill: #187f4c;
      --color-green-edge: #0d5331;
      --color-green-wash: #1e362c;
      --color-green-ink: #7fd8a6;

      --color-amber-fill: #a86400;
      --color-amber-edge: #704200;
      --color-amber-wash: #3b3120;
      --color-amber-ink: #f4c563;
      --color-amber-mark: #f4c563;

      --color-orange-fill: #c64a12;
      --color-orange-edge: #86300a;
      --color-orange-wash: #3f2c24;
      --color-orange-ink: #fbab80;

      --color-red-fill: #cf3140;
      --color-red-edge: #8c1d28;
      --color-red-wash: #40262c;
      --color-red-ink: #fba0a8;

      --color-pink-fill: #c7327c;
      --color-pink-edge: #861e52;
      --color-pink-wash: #3e2637;
      --color-pink-ink: #f79fca;

      --color-violet-fill: #7a4bdb;
      --color-violet-edge: #502d99;
      --color-violet-wash: #312a4a;
      --color-violet-ink: #c2abfb;

      --color-slate-fill: #5f6b7f;
      --color-slate-edge: #3d4656;
      --color-slate-wash: #2e323c;
      --color-slate-ink: #b4becf;
    }
  }
}
