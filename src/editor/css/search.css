.match {
  border-radius: 2px;
  background: #facc1566;
}

.match.current {
  background: #fb923c;
  color: #000;
}
