.preview-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  font-family: PlusJakartaSans-Medium, sans-serif;
}

.preview-map.leaflet-container {
  background: #b9dcf2;
}

.preview-map .leaflet-control-attribution {
  font-family: PlusJakartaSans-Medium, sans-serif;
  font-size: 10px;
}

.preview-map .leaflet-control-zoom {
  overflow: hidden;
  border: 0;
  border-radius: 12px;
  box-shadow: 0 1px 4px rgb(7 30 56 / 30%);
}

.preview-map.leaflet-container .leaflet-control-zoom a {
  width: 48px;
  height: 48px;
  line-height: 48px;
}

.preview-map-pin svg {
  display: block;
  filter: drop-shadow(0 2px 2px rgb(7 30 56 / 35%));
}

.preview-map-cluster {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1565c0;
  box-shadow: 0 2px 4px rgb(7 30 56 / 35%);
  color: #fff;
  font: 14px PlusJakartaSans-SemiBold;
}

.preview-map-label {
  color: #526274;
  font: 12px PlusJakartaSans-Medium;
  text-align: center;
  white-space: nowrap;
  -webkit-text-stroke: 3px #f7f4ec;
  paint-order: stroke fill;
}

.preview-map-label span::before {
  content: attr(data-name);
}
