const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

// dev/runner sets these variables.
const {API_PORT, DATA_SET, PREVIEW_PORT, TILE_SET} = process.env;

const rootDirectory = path.resolve(__dirname, '../..');
const resolvePath = relativePath => path.join(rootDirectory, relativePath);

function createBabelLoader(options) {
  return {
    loader: 'babel-loader',
    options: {configFile: false, cacheDirectory: true, sourceType: 'unambiguous', ...options},
  };
}

module.exports = (_environment, {mode}) => ({
  context: rootDirectory,
  entry: './dev/preview/main.tsx',
  output: {publicPath: '/'},
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  devtool: mode === 'development' && 'cheap-module-source-map',
  optimization: {minimize: false, concatenateModules: false},
  performance: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  watchOptions: {ignored: /node_modules/},
  resolve: {
    alias: {'react-native$': 'react-native-web', '@': resolvePath('src')},
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.mjs', '.json'],
  },
  module: {
    noParse: /canvaskit\.js$/,
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.tsx?$/,
        exclude: /node_modules/,
        use: createBabelLoader({presets: ['nativewind/babel', '@babel/preset-typescript']}),
      },
      {
        // These packages are published with JSX or with untransformed worklets.
        test: /node_modules[\\/](react-native-(reanimated|worklets|gesture-handler|css-interop)|@gorhom|@shopify[\\/]react-native-skia)[\\/].*\.js$/,
        use: createBabelLoader({
          plugins: [
            ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
            'react-native-worklets/plugin',
          ],
        }),
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {loader: 'postcss-loader', options: {postcssOptions: {plugins: ['tailwindcss']}}},
        ],
      },
      {test: /\.png$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: mode === 'development',
      'process.env': JSON.stringify({NODE_ENV: mode, DATA_SET}),
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    compress: false,
    hot: false,
    liveReload: mode === 'development',
    client: {overlay: {warnings: false}},
    historyApiFallback: {disableDotRule: true, htmlAcceptHeaders: ['text/html']},
    proxy: [
      {
        context: ['/api'],
        target: `http://127.0.0.1:${API_PORT}`,
        pathRewrite: {'^/api': ''},
        ws: true,
      },
    ],
    static: [
      {
        directory: resolvePath('node_modules/pretendard/dist/web/variable/woff2'),
        publicPath: '/fonts',
        watch: false,
      },
      {directory: resolvePath('dev/preview/public'), watch: false},
      {directory: resolvePath(`build/tiles/${TILE_SET}`), publicPath: '/tiles', watch: false},
      {
        directory: resolvePath('node_modules/canvaskit-wasm/bin/full'),
        publicPath: '/canvaskit',
        watch: false,
      },
    ],
  },
});
